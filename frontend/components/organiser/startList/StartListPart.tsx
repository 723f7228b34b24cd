import type { ListedEntry } from '@equestrian/core/api/entries';
import type { EventWithClasses } from '@equestrian/core/api/events';
import { searchRides } from '@equestrian/core/events/rideSearch';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStartList } from '../../../hooks/organiser/useStartList';
import { useGo } from '../../../navigation/useGo';
import { EmptyState } from '../../feedback/EmptyState';
import { Loaded } from '../../feedback/Loaded';
import { FieldRow } from '../../forms/FieldRow';
import type { ButtonProps } from '../../primitives/Button';
import { Section } from '../../primitives/Section';
import { Select } from '../../primitives/Select';
import { Column } from '../../primitives/Stack';
import { TextField } from '../../primitives/TextField';
import { space } from '../../theme/scales';
import { Tiles } from '../Tiles';
import { RideDialog } from './RideDialog';
import { RideRow, RidesHeading, TABLE_FROM } from './RideRow';

interface StartListProps {
  event: EventWithClasses;
  /** Scrolls away with the list. */
  notice: ReactNode;
}

export function StartListPart({ event, notice }: StartListProps): ReactNode {
  const go = useGo();
  const read = useStartList(event.id);
  const isTable = useWindowDimensions().width >= TABLE_FROM;
  const [search, setSearch] = useState('');
  const [classId, setClassId] = useState<string | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const classNames = new Map(event.classes.map(({ id, name }) => [id, name]));
  const classOptions = [
    { value: null, label: 'All classes' },
    ...[...classNames].map(([value, label]) => ({ value, label })),
  ];
  const toImport: ButtonProps = {
    label: 'Import start list',
    icon: 'upload-file',
    variant: 'filled',
    disabled: event.status === 'completed',
    onPress: () => go.path(`/organise/${event.id}/import`),
  };

  function listed(rides: ListedEntry[]): ReactNode {
    if (rides.length === 0) {
      const message = 'Import a CSV or Excel file with a class, rider and horse on each row. You see a preview first.';
      return <EmptyState icon="upload-file" title="No rides yet" message={message} action={toImport} />;
    }
    const inClass = rides.filter((ride) => classId === null || ride.classId === classId);
    const shown = searchRides(inClass, search, (ride) => ride);
    const riding = rides.filter(({ status }) => status === 'confirmed');
    const open = rides.find(({ id }) => id === openId);
    const header = (
      <Column gap="lg">
        {notice}
        <Tiles
          tiles={[
            { label: 'Riding', value: riding.length, icon: 'check-circle' },
            {
              label: 'Scratched',
              value: rides.filter(({ status }) => status === 'scratched').length,
              icon: 'block',
              tone: 'error',
            },
            {
              label: 'No bridle number',
              value: riding.filter(({ bridleNo }) => bridleNo === null).length,
              icon: 'tag',
              tone: 'warning',
            },
          ]}
        />
        <Section
          title={shown.length < rides.length ? `${shown.length} of ${rides.length} shown` : 'All rides'}
          action={toImport}
        >
          <FieldRow minWidth={220}>
            <TextField
              hideLabel
              label="Search rides"
              placeholder="Rider, horse or bridle number"
              icon="search"
              autoCorrect={false}
              value={search}
              onChangeText={setSearch}
            />
            <Select<string | null>
              hideLabel
              label="Class"
              options={classOptions}
              value={classId}
              onChange={setClassId}
            />
          </FieldRow>
        </Section>
        {shown.length > 0 && <RidesHeading isTable={isTable} />}
      </Column>
    );
    return (
      <>
        <FlashList
          data={shown}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: space.xxl }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <Column style={{ marginTop: space.lg }}>
              <EmptyState
                icon="search-off"
                tone="neutral"
                title="No ride matches"
                message="Try another spelling, or all classes."
              />
            </Column>
          }
          renderItem={({ item, index }) => (
            <RideRow
              ride={item}
              event={event}
              classTitle={classNames.get(item.classId) ?? ''}
              isTable={isTable}
              isLast={index === shown.length - 1}
              onPress={() => setOpenId(item.id)}
            />
          )}
        />
        {open && <RideDialog ride={open} event={event} onClose={() => setOpenId(null)} />}
      </>
    );
  }

  return <Loaded read={read}>{listed}</Loaded>;
}
