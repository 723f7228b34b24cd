import type { Revision } from '@equestrian/core/sites/draftKeeper';
import { useState, type ReactNode } from 'react';
import type { Draft } from '../../hooks/website/useDraft';
import { Banner } from '../feedback/Banner';
import { Dialog } from '../feedback/Dialog';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Chip } from '../primitives/Choices';
import { Section } from '../primitives/Section';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Picture } from './Picture';

interface ClashProps<Saved extends Revision, Fields extends object> {
  orgId: string;
  draft: Draft<Saved, Fields>;
  theirs: Fields;
  labels: Record<keyof Fields, string>;
  /** Another way out, beside choosing. */
  extra?: ReactNode;
  onSettled?: () => void;
}

/** Shown while two editors have changed the same thing. Both versions are kept until one is chosen. */
export function ClashNotice<Saved extends Revision, Fields extends object>(
  props: ClashProps<Saved, Fields>,
): ReactNode {
  const [isComparing, setComparing] = useState(false);
  const who = props.draft.theirs?.changedBy ?? 'Another editor';
  return (
    <>
      <Banner
        tone="warning"
        icon="call-split"
        title={`${who} changed this too`}
        message="Both versions are safe. Choose which to keep."
      >
        <Button label="Compare" size="small" variant="outlined" onPress={() => setComparing(true)} />
      </Banner>
      {/* A further save by the other editor starts the choice again. */}
      {isComparing && (
        <Comparison key={props.draft.theirs?.revision} {...props} who={who} onClose={() => setComparing(false)} />
      )}
    </>
  );
}

function Comparison<Saved extends Revision, Fields extends object>({
  orgId,
  draft: { keeper, mine, clashes },
  theirs,
  labels,
  extra,
  who,
  onSettled,
  onClose,
}: ClashProps<Saved, Fields> & { who: string; onClose: () => void }): ReactNode {
  const [choices, setChoices] = useState<Partial<Record<keyof Fields, 'mine' | 'theirs'>>>({});

  function settle(): void {
    keeper.settle(clashes.filter((name) => choices[name] === 'theirs'));
    onSettled?.();
  }

  const footer = (
    <>
      {extra}
      <Button label="Keep what I chose" disabled={clashes.some((name) => !choices[name])} onPress={settle} />
    </>
  );
  const sides = [
    { side: 'mine', label: 'Your version', fields: mine },
    { side: 'theirs', label: `${who}’s version`, fields: theirs },
  ] as const;
  return (
    <Dialog title="Which do you want to keep?" maxWidth={900} footer={footer} onClose={onClose}>
      {clashes.map((name) => (
        <Section key={String(name)} title={labels[name]}>
          <Row wrap align="stretch" role="radiogroup" aria-label={labels[name]}>
            {sides.map(({ side, label, fields }) => (
              <Card
                key={side}
                variant="inset"
                style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260, alignItems: 'flex-start' }}
              >
                <Chip
                  label={label}
                  chosen={choices[name] === side}
                  onPress={() => setChoices({ ...choices, [name]: side })}
                />
                {String(name).endsWith('Id') ? (
                  <Picture orgId={orgId} id={fields[name] as string | null} shape="photo" />
                ) : (
                  <Text selectable style={{ maxWidth: '100%' }}>
                    {inWords(fields[name]) || '(nothing)'}
                  </Text>
                )}
              </Card>
            ))}
          </Row>
        </Section>
      ))}
    </Dialog>
  );
}

function inWords(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (!Array.isArray(value)) return String(value);
  return value.map(({ logoId, ...details }) => Object.values(details).filter(Boolean).join(' · ')).join('\n');
}
