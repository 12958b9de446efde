import { openTab, pressButton, pressDialogButton } from './actions';

export async function openSlotSheet() {
  await openTab('Book');
  await pressButton(/Senlam Bến Thành/);
  await pressButton(/Điều trị mụn/);
}

export async function addProductToCart() {
  await openTab('Shop');
  await pressButton(/Gel rửa mặt/);
  await pressButton('Add to cart');
}

export async function openStockInSheet() {
  await openTab('Inventory');
  await pressButton(/^Gel rửa mặt/);
  await pressButton('Stock in');
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
}
