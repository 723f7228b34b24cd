import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { HandOverDialog } from '../../components/judge/HandOverDialog';
import { LockButton } from '../../components/judge/LockButton';
import { NextRider } from '../../components/judge/NextRider';
import { DeviceTrouble } from '../../components/judge/ReadyCheck';
import { RideList } from '../../components/judge/RideList';
import { SpareSheetDialog } from '../../components/judge/SpareSheetDialog';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { Select } from '../../components/primitives/Select';
import { Row } from '../../components/primitives/Stack';
import { TextField } from '../../components/primitives/TextField';
import { useIsWide } from '../../components/theme/useTheme';
import { useStorageState } from '../../hooks/judging/useFolders';
import { useOwnFolders } from '../../hooks/judging/useOwnFolders';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import { firstUnfinished, isSubmitted, searchSheets, type OwnFolder } from '../../offline/sheets/runningOrder';

export function RunningOrderScreen({ params }: ScreenProps<'RunningOrder'>): ReactNode {
  const go = useGo();
  const { phase } = useStorageState();
  const folder = useOwnFolders().find(({ eventId }) => eventId === params.eventId);
  if (folder) return <RunningOrder folder={folder} classId={params.classId} />;
  return (
    <Page title="Running order">
      <DeviceTrouble />
      {phase === 'ready' ? (
        <EmptyState
          icon="cloud-queue"
          title="This event is not downloaded"
          message="Download it from Judging while you have signal."
          action={{ label: 'Go to Judging', onPress: () => go.to('JudgeHome') }}
        />
      ) : (
        <Skeleton />
      )}
    </Page>
  );
}

function RunningOrder({ folder, classId: wantedClassId }: { folder: OwnFolder; classId?: string }): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  // A browser hides this page under a sheet, where every row would measure nothing and so be drawn.
  const isInView = useIsFocused() || Platform.OS !== 'web';
  const [search, setSearch] = useState('');
  const [dialog, setDialog] = useState<'spare' | 'hand-over' | null>(folder.judge ? null : 'hand-over');
  const close = (): void => setDialog(null);
  // Back from a sheet, the judge wants the running order and not their last search.
  if (!isInView && search) setSearch('');

  const { event, judge } = folder;
  const classes = folder.classes.filter(({ id }) => folder.seats.some((seat) => seat.classId === id));
  const classId = classes.find(({ id }) => id === wantedClassId)?.id;
  const inClass = folder.sheets.filter(({ ride }) => !classId || ride.classId === classId);
  const shown = search.trim() ? searchSheets(folder.sheets, search) : inClass;
  const next = firstUnfinished(inClass);
  const spare = { label: 'Spare sheet', icon: 'note-add', onPress: () => setDialog('spare') } as const;
  const handOver = { label: 'Hand over', icon: 'swap-horiz', onPress: () => setDialog('hand-over') } as const;
  const showMarks = (): void => go.to('MarksCodes', { folderId: folder.id, classId });
  const codes = { label: 'Show marks to the desk', icon: 'qr-code-2', onPress: showMarks } as const;
  const tools = [
    ...(folder.sheets.some(isSubmitted) ? [codes] : []),
    ...(classes.length > 0 ? [spare] : []),
    ...(folder.judgeId === null ? [handOver] : []),
  ];

  if (!judge) {
    const message = 'This tablet holds the whole event. Each judge sees their own classes.';
    return (
      <Page title="Running order" subtitle={event.name}>
        <EmptyState icon="tablet-mac" title="Not handed to a judge yet" message={message} action={handOver} />
        {dialog && <HandOverDialog folder={folder} onClose={close} />}
      </Page>
    );
  }
  return (
    <Page
      title="Running order"
      subtitle={`${judge.name} · ${event.name}`}
      scroll={false}
      actions={
        <>
          {!isWide && tools.map((tool) => <IconButton key={tool.label} {...tool} />)}
          {isWide && <LockButton shape="round" />}
        </>
      }
      footer={next && <NextRider sheet={next} zone={event.timezone} />}
    >
      <DeviceTrouble />
      <Row wrap gap="sm">
        <View style={{ flex: 1, minWidth: 160 }}>
          <TextField
            hideLabel
            label="Search by bridle number or name"
            placeholder="Bridle number"
            icon="search"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        {classes.length > 1 && (
          <View style={{ flex: 1, minWidth: 160 }}>
            <Select
              hideLabel
              label="Class"
              options={[
                { value: '', label: 'All classes' },
                ...classes.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={classId ?? ''}
              onChange={(chosen) => go.setParams({ classId: chosen || undefined })}
            />
          </View>
        )}
        {isWide && tools.map((tool) => <Button key={tool.label} variant="outlined" {...tool} />)}
      </Row>
      {!next && inClass.length > 0 && <Banner tone="success" title="No rides left to judge here" />}
      {shown.length === 0 && (
        <EmptyState
          icon="search-off"
          title={search.trim() ? 'No ride matches' : 'No rides yet'}
          message="New entries arrive by themselves when there is signal. To judge a rider now, use a spare sheet."
          action={classes.length > 0 ? { ...spare, label: 'Use a spare sheet', variant: 'tinted' } : undefined}
        />
      )}
      {shown.length > 0 && isInView && (
        <RideList
          key={`${judge.name}/${classId}/${search}`}
          shown={shown}
          all={folder.sheets}
          zone={event.timezone}
          next={search.trim() ? undefined : next}
        />
      )}
      {dialog === 'hand-over' && <HandOverDialog folder={folder} onClose={close} />}
      {dialog === 'spare' && (
        <SpareSheetDialog
          folder={folder}
          classId={classId ?? next?.ride.classId}
          bridleNo={Number(search) || undefined}
          onClose={close}
        />
      )}
    </Page>
  );
}
