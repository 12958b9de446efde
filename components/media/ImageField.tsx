import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button, IconButton } from '@/components/ui/button';
import { type FieldProps, FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { RemoteImage } from '@/components/ui/remote-image';
import { useUploadImage } from '@/hooks/queries/media';
import { useIsOnline } from '@/hooks/useIsOnline';
import { pickImage } from '@/lib/pick-image';

interface PreviewProps {
  /** The preview's shape. `square` also offers a crop. */
  shape?: 'wide' | 'square';
  /** Previews the image as this person's avatar. */
  avatarName?: string;
}

interface ImageInputProps extends PreviewProps {
  url: string | null;
  onChange(url: string | null): void;
}

function ImageInput({ url, onChange, shape = 'wide', avatarName }: ImageInputProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploadImage = useUploadImage();
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);
  const isAvatar = avatarName !== undefined;

  async function chooseImage(): Promise<void> {
    setFailure(null);
    try {
      const image = await pickImage({ cropsToSquare: isAvatar || shape === 'square' });
      if (image === 'denied') setFailure('denied');
      else if (image !== 'cancelled') onChange((await uploadImage.mutateAsync(image)).url);
    } catch {
      setFailure('failed');
    }
  }

  return (
    <View className="gap-2">
      {url && !isAvatar ? (
        <RemoteImage
          url={url}
          className={shape === 'square' ? 'h-36 w-36 rounded-xl' : 'aspect-[2/1] w-full max-w-md rounded-xl'}
        />
      ) : null}
      <View className="flex-row items-center gap-3">
        {isAvatar && <Avatar name={avatarName} url={url} isLarge />}
        <Button
          variant="outline"
          icon={ImagePlus}
          label={t(url ? 'news.photo.change' : 'news.photo.choose')}
          isDisabled={!isOnline}
          isLoading={uploadImage.isPending}
          onPress={chooseImage}
          className="flex-1"
        />
        {url ? (
          <IconButton
            icon={Trash}
            label={t('news.photo.remove')}
            isDisabled={uploadImage.isPending}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {failure !== null && <Notice message={t(`news.photo.${failure}`)} />}
      {failure === 'denied' && (
        <Button
          variant="link"
          label={t('news.photo.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </View>
  );
}

/** Holds the URL of an uploaded image, or null. A denial or a failed upload leaves the value unchanged. */
export function ImageField<Values extends FieldValues, Output>({
  shape,
  avatarName,
  ...props
}: FieldProps<Values, Output> & PreviewProps): ReactElement {
  return (
    <FormField {...props}>
      {({ value, onChange }) => (
        <ImageInput url={value ?? null} onChange={onChange} shape={shape} avatarName={avatarName} />
      )}
    </FormField>
  );
}
