import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GO_BACK_ACTION, StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsShortScreen } from '@/components/ui/use-is-short-screen';
import { spacing } from '@/constants/theme';
import { getHomePath, useCurrentUser } from '@/stores/session';
import { DELIVERY_TITLES, describeDelivery, describeRefusal } from './delivery-wording';
import { EnquirySummary } from './EnquirySummary';
import { toEnquiryInput } from './enquiry-form-schema';
import { ModelFan } from './ModelFan';
import { ReferenceCard } from './ReferenceCard';
import { useEnquiryActions } from './use-enquiry-actions';
import { useVisitorEnquiries, type VisitorEnquiry } from './visitor-enquiries';
import { formatShoot } from './wording';

interface EnquiryStatusProps {
  enquiry: VisitorEnquiry;
  /** Follows the form directly, so it leads on to the roster and does not repeat the input. */
  isConfirmation: boolean;
}

function EnquiryStatus({ enquiry, isConfirmation }: EnquiryStatusProps): ReactNode {
  const { status, values, refCode, isSending } = enquiry;
  const { retryEnquiry, editEnquiry, removeEnquiry } = useEnquiryActions(enquiry);
  const homePath = getHomePath(useCurrentUser());
  const hasLargePictures = !useIsShortScreen() && isConfirmation;

  function renderMainAction(): ReactNode {
    if (status === 'refused') return <Button label="Edit and send again" onPress={editEnquiry} />;
    if (isConfirmation) {
      return <Button label="Back to the roster" onPress={() => router.dismissTo(homePath)} />;
    }
    return (
      status === 'waiting' && (
        <Button label="Send now" isLoading={isSending} onPress={retryEnquiry} />
      )
    );
  }

  return (
    <Screen
      header={
        !isConfirmation && (
          <StackHeader
            accessory={
              <IconButton icon={Trash2} label="Remove from this phone" onPress={removeEnquiry} />
            }
          />
        )
      }
      footer={renderMainAction()}
    >
      <ScrollContent>
        <View style={[styles.hero, isConfirmation && styles.confirmationHero]}>
          <ModelFan models={values.models} pictureWidth={hasLargePictures ? 144 : 104} />
          <View aria-live="polite" style={styles.heading}>
            <Text role="heading" variant="display" align="center">
              {DELIVERY_TITLES[status]}
            </Text>
            <Text color="textSecondary" align="center">
              {describeDelivery(enquiry)}
            </Text>
          </View>
        </View>
        {refCode && (
          <ReferenceCard
            refCode={refCode}
            caption={isConfirmation ? formatShoot(toEnquiryInput(values)) : undefined}
          />
        )}
        {status === 'refused' && <Notice tone="danger" message={describeRefusal(enquiry)} />}
        {status === 'waiting' && isConfirmation && (
          <Notice
            icon={Heart}
            message="Your reference will appear here, and under Your enquiries on the Shortlist tab."
          />
        )}
        {!isConfirmation && <EnquirySummary values={values} />}
      </ScrollContent>
    </Screen>
  );
}

export function EnquiryStatusScreen(): ReactNode {
  const { id, isConfirmation } = useLocalSearchParams<{ id: string; isConfirmation?: string }>();
  const enquiry = useVisitorEnquiries().find(({ entryId }) => entryId === id);
  if (enquiry) {
    return (
      <EnquiryStatus
        enquiry={enquiry}
        isConfirmation={Boolean(isConfirmation) && enquiry.status !== 'refused'}
      />
    );
  }
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState
          title="This enquiry isn’t on this phone"
          message="If it was sent, its reference is in your email."
          action={GO_BACK_ACTION}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xl, marginBottom: spacing.sm },
  confirmationHero: { gap: spacing.xxl, marginTop: 44 },
  heading: { alignSelf: 'center', maxWidth: 340, gap: spacing.sm },
});
