import type { ClassResults, PublishRequest, ResultsReview } from '@equestrian/core/api/results';
import { gapsIn, hasAnyResult } from '@equestrian/core/events/publishing';
import type { ReactNode } from 'react';
import { usePublish } from '../../../hooks/organiser/useReview';
import { confirm, type Question } from '../../../store/confirm';
import { showToast } from '../../../store/toast';
import { Button } from '../../primitives/Button';

const TOLD = 'Riders will be told by email and in the app.';

/** The fingerprint is the one on screen at the press, so a sheet that arrives during the question cannot go out unseen. */
export function PublishBar({ results, review }: { results: ClassResults; review: ResultsReview }): ReactNode {
  const write = usePublish();
  const { classId, className, publication, rows } = results;
  const { fingerprint, changedSincePublished } = review;
  const gaps = gapsIn(review);
  const isFinal = publication?.provisional === false;
  const disabled = write.disabled || write.busy;
  const cannotPublish = disabled || !hasAnyResult(rows);

  async function ask(
    question: Question,
    request: Pick<PublishRequest, 'published' | 'provisional'>,
    done: string,
  ): Promise<void> {
    if (await confirm(question)) write.send({ classId, fingerprint, ...request }, () => showToast(done));
  }
  const publishFinal = (): Promise<void> =>
    ask(
      {
        title: `Publish ${className}?`,
        message: `These placings go out as ${isFinal ? 'updated' : 'final'} results. ${TOLD}`,
        confirmLabel: 'Publish and tell riders',
      },
      { published: true, provisional: false },
      'Results published.',
    );
  const publishProvisional = (): Promise<void> =>
    ask(
      {
        title: `Publish ${className} as provisional?`,
        message: `${gaps && `This class has ${gaps}. `}The placings are marked as ones that may change. ${TOLD}`,
        confirmLabel: 'Publish and tell riders',
      },
      { published: true, provisional: true },
      'Provisional results published.',
    );
  const withdraw = (): Promise<void> =>
    ask(
      {
        title: `Withdraw ${className}?`,
        message: `The placings are hidden until you publish again. ${TOLD}`,
        confirmLabel: 'Withdraw and tell riders',
        danger: true,
      },
      { published: false, provisional: false },
      'Results withdrawn.',
    );

  return (
    <>
      {publication && <Button label="Withdraw" variant="danger" disabled={disabled} onPress={withdraw} />}
      {(!publication || changedSincePublished) && (
        <Button
          label="Publish as provisional"
          variant={gaps ? 'filled' : 'tinted'}
          disabled={cannotPublish}
          onPress={publishProvisional}
        />
      )}
      {!gaps && (!isFinal || changedSincePublished) && (
        <Button
          label={isFinal ? 'Publish again' : 'Publish as final'}
          icon="campaign"
          disabled={cannotPublish}
          onPress={publishFinal}
        />
      )}
    </>
  );
}
