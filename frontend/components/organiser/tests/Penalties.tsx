import { PENALTY_PRESETS } from '@equestrian/core/scoring/presets';
import { describePenalties } from '@equestrian/core/scoring/wording';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormNumber, FormText } from '../../forms/fields';
import { Card } from '../../primitives/Card';
import { Section } from '../../primitives/Section';
import type { EditorForm } from './editorForm';

const PRESETS = Object.entries(PENALTY_PRESETS).map(([value, { name, rules }]) => ({
  value,
  label: name,
  description: value === 'pointsOnly' ? 'Set the amounts yourself.' : describePenalties(rules),
}));

export function Penalties({ form }: { form: EditorForm }): ReactNode {
  const [preset, errorUnit, technicalUnit] = useWatch({
    control: form.control,
    name: ['preset', 'own.errorUnit', 'own.technicalUnit'],
  });
  return (
    <Section title="Penalties">
      <FormChoice form={form} name="preset" label="Penalties" hideLabel layout="list" options={PRESETS} />
      {preset === 'pointsOnly' && (
        <Card>
          <FormText
            form={form}
            name="own.errorSteps"
            label={`Errors of course, in ${errorUnit}`}
            hint="Each error in order, such as 2, 4. The error after the last eliminates."
          />
          <FormNumber
            form={form}
            name="own.technicalStep"
            label={`Each technical fault, in ${technicalUnit}`}
            inputMode="decimal"
          />
        </Card>
      )}
    </Section>
  );
}
