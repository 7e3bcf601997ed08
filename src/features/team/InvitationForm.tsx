import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FieldError } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { EMAIL_INPUT, TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { ModelField } from '@/features/models/ModelField';
import { ModelRow } from '@/features/models/ModelRow';
import type { ModelSummary } from '@/features/models/queries';
import { invitationFormSchema } from './invitation-form-schema';
import { useSendInvitation } from './mutations';
import { ROLE_LABELS, ROLES, type Role } from './roles';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  talent: 'Sees their own bookings and auditions, and looks after their portfolio.',
  staff: 'Manages the roster, enquiries, bookings, clients and Insider.',
  admin: 'Does everything staff do, and invites and removes people.',
};

interface InvitationFormProps {
  initialRole: Role;
  /** Invites this model, without a choice of role. */
  fixedModel?: ModelSummary;
  onSent: () => void;
}

export function InvitationForm({
  initialRole,
  fixedModel,
  onSent,
}: InvitationFormProps): ReactNode {
  const sendInvitation = useSendInvitation();
  const form = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: { email: '', role: initialRole, model: fixedModel ?? null },
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title={fixedModel ? 'Invite to the app' : 'Invite someone'}
      submitLabel="Send invitation"
      form={form}
      fieldNames={{ modelId: 'model' }}
      onSubmit={async (body) => {
        await sendInvitation(body);
        onSent();
      }}
    >
      {fixedModel ? (
        <ModelRow model={fixedModel}>
          <Text variant="caption" color="textSecondary">
            {ROLE_DESCRIPTIONS.talent}
          </Text>
          <FieldError message={form.formState.errors.model?.message} />
        </ModelRow>
      ) : (
        <>
          <ChoiceField
            name="role"
            label="Role"
            options={ROLE_OPTIONS}
            hint={ROLE_DESCRIPTIONS[selectedRole]}
          />
          {selectedRole === 'talent' && <ModelField name="model" label="Model" />}
        </>
      )}
      <TextField
        name="email"
        label="Their email"
        hint="We’ll send a link that works for 7 days."
        {...EMAIL_INPUT}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </FormScreen>
  );
}
