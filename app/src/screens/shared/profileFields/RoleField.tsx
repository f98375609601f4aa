import type { LearnerRole } from '@droplight/core/contract/profile';
import type { ReactElement } from 'react';
import { Column, type IconName } from '../../../components/atoms';
import { ChoiceRow, FieldFrame } from '../../../components/molecules';

export const ROLE_OPTIONS: { role: LearnerRole; label: string; detail: string; icon: IconName }[] =
  [
    {
      role: 'student',
      label: 'Student',
      detail: 'In school or a training program',
      icon: 'document',
    },
    { role: 'apprentice', label: 'Apprentice', detail: 'Learning on the job', icon: 'wrench' },
    { role: 'technician', label: 'Technician', detail: 'Working in a shop', icon: 'car' },
  ];

export function RoleField({
  value,
  onChange,
}: {
  value: LearnerRole;
  onChange: (role: LearnerRole) => void;
}): ReactElement {
  return (
    <FieldFrame label="Your role">
      <Column role="radiogroup" aria-label="Your role" gap={8}>
        {ROLE_OPTIONS.map(({ role, label, detail, icon }) => (
          <ChoiceRow
            key={role}
            label={label}
            detail={detail}
            marker={{ icon }}
            state={role === value ? 'selected' : 'idle'}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
