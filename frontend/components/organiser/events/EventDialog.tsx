import { EventDetails, type EventWithClasses, type ShowEvent } from '@equestrian/core/api/events';
import { daysMoved } from '@equestrian/core/events/moving';
import { DISCIPLINES } from '@equestrian/core/events/status';
import { calendarDay, STATES, USUAL_ZONES, type AustralianState, type Zone } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSaveEvent } from '../../../hooks/organiser/useEventBuilder';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { Banner } from '../../feedback/Banner';
import { FieldRow } from '../../forms/FieldRow';
import { FormChoice, FormNumber, FormText } from '../../forms/fields';
import { FormDay } from '../../forms/FormDay';
import { FormDialog } from '../../forms/FormDialog';
import { Choices } from '../../primitives/Choices';
import { ZoneField } from '../ZoneField';

const STATE_OPTIONS = STATES.map((state) => ({ value: state, label: state }));
const DISCIPLINE_OPTIONS = DISCIPLINES.map((value) => ({
  value,
  label: value.charAt(0).toUpperCase() + value.slice(1),
}));

interface EventDialogProps {
  orgId: string;
  /** The club's zone for a new event. */
  timezone: Zone;
  event?: EventWithClasses;
  onSaved: (event: ShowEvent) => void;
  onClose: () => void;
}

function blankEvent(timezone: Zone): Partial<EventDetails> {
  const today = calendarDay(new Date(), timezone);
  return { name: '', venue: '', discipline: 'dressage', timezone, startDate: today, endDate: today, bridleStart: 1 };
}

export function EventDialog({ orgId, timezone, event, onSaved, onClose }: EventDialogProps): ReactNode {
  const form = useWriteForm({
    schema: EventDetails,
    defaultValues: event ?? blankEvent(timezone),
    write: useSaveEvent(orgId, event?.id),
    onDone: onSaved,
  });
  const { control } = form;
  const state = useController({ control, name: 'state' });
  const [zone, startDate, endDate] = useWatch({ control, name: ['timezone', 'startDate', 'endDate'] });
  const movesClasses =
    !!event?.classes.length && (zone !== event.timezone || daysMoved(event, { startDate, endDate }) !== 0);

  function chooseState(next: AustralianState): void {
    // A zone such as Broken Hill's was chosen on purpose, so it stays.
    const isUsual = state.field.value
      ? zone === USUAL_ZONES[state.field.value]
      : Object.values(USUAL_ZONES).includes(zone);
    if (isUsual) form.setValue('timezone', USUAL_ZONES[next]);
    state.field.onChange(next);
  }

  function keepLastDay(day: string, before: string): void {
    const last = form.getValues('endDate');
    if (last === before || last < day) form.setValue('endDate', day);
  }

  return (
    <FormDialog
      form={form}
      title={event ? 'Edit event' : 'New event'}
      submitLabel={event ? 'Save event' : 'Create event'}
      maxWidth={720}
      onClose={onClose}
    >
      <FieldRow minWidth={240}>
        <FormText form={form} name="name" label="Event name" autoCapitalize="words" />
        <FormText form={form} name="venue" label="Venue" icon="place" autoCapitalize="words" />
      </FieldRow>
      <FieldRow>
        <FormDay form={form} name="startDate" label="First day" onPicked={keepLastDay} />
        <FormDay form={form} name="endDate" label="Last day" />
      </FieldRow>
      <Choices
        label="State"
        options={STATE_OPTIONS}
        value={state.field.value}
        onChange={chooseState}
        error={state.fieldState.error?.message}
      />
      <ZoneField
        form={form}
        name="timezone"
        hint="The venue's own clock. Every time is typed and shown in this zone."
      />
      {movesClasses && (
        <Banner
          tone="info"
          message="Classes, closing times and rides move with the event, and keep their times on the venue's clock."
        />
      )}
      <FieldRow>
        <FormChoice form={form} name="discipline" label="Discipline" layout="select" options={DISCIPLINE_OPTIONS} />
        <FormNumber form={form} name="bridleStart" label="First bridle number" />
      </FieldRow>
      <FormText
        form={form}
        name="entryUrl"
        label="Entries taken elsewhere (optional link)"
        hint="The Enter button on your club's website goes here."
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
