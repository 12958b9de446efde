/** The web app writes no files. */
export async function deleteCachedFiles(): Promise<void> {}
