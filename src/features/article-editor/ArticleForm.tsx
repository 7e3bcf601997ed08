import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { TextField } from '@/components/forms/TextField';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { EqualColumns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes, spacing, typography } from '@/constants/theme';
import { CATEGORY_LABELS } from '@/features/insider/labels';
import { PendingMark } from '@/features/offline/PendingMark';
import { ArticleMenu } from './ArticleMenu';
import { BlockList } from './BlockList';
import { useLocalDrafts } from './local-drafts';
import type { SaveAction } from './mutations';
import { PhotoField } from './PhotoField';
import { useArticleEditor, type EditorSession } from './use-article-editor';
import { useMarkupToolbar } from './use-markup-toolbar';
import { useIsUploadingPhoto } from './use-photo-upload';

const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

interface ArticleFormProps {
  title: string;
  session: EditorSession;
}

/** Has no leave guard, because unsaved changes are kept as a local draft. */
export function ArticleForm({ title, session }: ArticleFormProps): ReactNode {
  const { articleId } = session;
  const editor = useArticleEditor(session);
  const { form, article } = editor;
  const { errors } = useFormState({ control: form.control });
  const { toolbar, linkSheet, setTarget } = useMarkupToolbar();
  const [pendingAction, setPendingAction] = useState<SaveAction>();
  const isBusy = useIsUploadingPhoto(articleId) || pendingAction !== undefined;
  const hasUnsavedChanges = useLocalDrafts((drafts) =>
    drafts.some((draft) => draft.articleId === articleId && !draft.isQueued),
  );
  const images = article?.images ?? [];

  function runAction(action: SaveAction): Promise<void> {
    setPendingAction(action);
    return editor.saveArticle(action).finally(() => setPendingAction(undefined));
  }

  const submitSave = useFormSubmit({ form, onSubmit: () => runAction('save') });
  const submitPublish = useFormSubmit({ form, onSubmit: () => runAction('publish') });
  const submitUnpublish = useFormSubmit({ form, onSubmit: () => runAction('unpublish') });

  function openPreview(): void {
    Keyboard.dismiss();
    setTarget(null);
    router.push(`/staff/articles/${articleId}/preview`);
  }

  function getButtonState(action: SaveAction): { isLoading: boolean; isDisabled: boolean } {
    return { isLoading: pendingAction === action, isDisabled: isBusy && pendingAction !== action };
  }

  const headerActions = (
    <View style={styles.row}>
      <IconButton icon={Eye} label="Preview" onPress={openPreview} />
      <ArticleMenu
        editor={editor}
        hasUnsavedChanges={hasUnsavedChanges}
        onUnpublish={submitUnpublish}
      />
    </View>
  );

  const saveActions = (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      {article?.published ? (
        <Button label="Save changes" onPress={submitSave} {...getButtonState('save')} />
      ) : (
        <EqualColumns>
          <Button
            label="Save draft"
            variant="secondary"
            onPress={submitSave}
            {...getButtonState('save')}
          />
          <Button label="Publish" onPress={submitPublish} {...getButtonState('publish')} />
        </EqualColumns>
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={title} accessory={headerActions} />}
        footer={toolbar ?? saveActions}
      >
        <FormScrollView>
          <View style={styles.row}>
            {article?.published ? (
              <Badge label="Published" tone="success" />
            ) : (
              <Badge label="Draft" />
            )}
            <PendingMark recordId={articleId} />
            {hasUnsavedChanges && (
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.status}>
                Unsaved, kept on this phone
              </Text>
            )}
          </View>
          {editor.hasNewerVersion && (
            <Notice
              tone="accent"
              message="A colleague has edited this article since you started. Saving may replace their changes."
            />
          )}
          <PhotoField name="coverImageId" usage="cover" articleId={articleId} images={images} />
          <TextField
            name="title"
            label="Headline"
            multiline
            submitBehavior="blurAndSubmit"
            style={styles.headline}
            onFocus={() => setTarget(null)}
          />
          <ChoiceField name="category" label="Category" options={CATEGORY_OPTIONS} />
          <BlockList articleId={articleId} images={images} onActivate={setTarget} />
        </FormScrollView>
      </Screen>
      {linkSheet}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
  headline: { ...typography.heading, minHeight: sizes.input },
});
