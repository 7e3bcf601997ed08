import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { articleKeys } from '@/features/insider/queries';
import type { Article } from '@/features/insider/types';
import { getUploadErrorMessage, pickMedia, preparePhoto } from '@/features/uploads/prepare-media';
import { sendUpload } from '@/features/uploads/send-upload';
import { useServices } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import { articleFormSchema, type ArticleFormValues } from './article-form-schema';

const UPLOAD_KEY = 'article-photo';

interface PhotoUpload {
  /** From 0 to 1 during an upload, otherwise `null`. */
  progress: number | null;
  errorMessage: string | undefined;
  choosePhoto(): void;
  /** Sends the last chosen photo again; absent when there is none. */
  retryUpload: (() => void) | undefined;
}

export function useIsUploadingPhoto(articleId: string): boolean {
  return useIsMutating({ mutationKey: [UPLOAD_KEY, articleId] }) > 0;
}

/** Picks, resizes and uploads one photo for the article in the enclosing form. */
export function usePhotoUpload(
  articleId: string,
  onUploaded: (imageId: string) => void,
): PhotoUpload {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id ?? '';
  const { getValues } = useFormContext<ArticleFormValues>();
  const [progress, setProgress] = useState(0);

  /** An image needs its article to exist. The request changes nothing if it already does. */
  function createArticle(): Promise<Article> {
    const title = articleFormSchema.shape.title.safeParse(getValues('title')).data ?? '';
    return services.api.post('/articles', {
      body: { id: articleId, title, category: getValues('category') },
    });
  }

  const upload = useMutation({
    mutationKey: [UPLOAD_KEY, articleId],
    async mutationFn(sourceUri: string) {
      setProgress(0);
      const uri = await preparePhoto(services.device, sourceUri);
      const article = await createArticle();
      const image = await sendUpload(services, '/articles/{id}/images', {
        params: { id: articleId },
        userId,
        files: [{ field: 'file', uri, mimeType: 'image/jpeg' }],
        onProgress: setProgress,
      });
      queryClient.setQueryData(articleKeys.detail(articleId), {
        ...article,
        images: [...article.images, image],
      });
      // The refetch also returns any photo that was uploaded concurrently.
      void queryClient.invalidateQueries({ queryKey: ['articles'] });
      return image.id;
    },
  });

  // Unlike `onSuccess`, an effect does not run for a block that was removed during the upload.
  const reportUpload = useEffectEvent(onUploaded);
  useEffect(() => {
    if (upload.data) reportUpload(upload.data);
  }, [upload.data]);

  const picker = useMutation({
    mutationFn: () => pickMedia(services.device, { allowsVideos: false, selectionLimit: 1 }),
    onSuccess: ([photo]) => photo && upload.mutate(photo.uri),
  });

  const error = picker.error ?? upload.error;
  return {
    progress: upload.isPending ? progress : null,
    errorMessage: error ? getUploadErrorMessage(error) : undefined,
    choosePhoto: () => picker.mutate(),
    retryUpload: upload.isError ? () => upload.mutate(upload.variables) : undefined,
  };
}
