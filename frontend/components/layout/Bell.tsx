import type { Notice } from '@equestrian/core/api/notifications';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useState, type ReactNode } from 'react';
import { useMarkNoticesRead, useNotices } from '../../hooks/useNotices';
import { useAccount } from '../../hooks/useSession';
import { useGo } from '../../navigation/useGo';
import { Dialog } from '../feedback/Dialog';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { List, ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function Bell(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const unread = useNotices().data?.unread ?? 0;
  if (!useAccount()) return null;
  return (
    <>
      <IconButton
        icon="notifications-none"
        label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
        badge={unread}
        onPress={() => setOpen(true)}
      />
      {isOpen && <NoticeList onClose={() => setOpen(false)} />}
    </>
  );
}

function NoticeList({ onClose }: { onClose: () => void }): ReactNode {
  const go = useGo();
  const notices = useNotices();
  const markRead = useMarkNoticesRead();
  const unreadIds = notices.data?.items.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  function open({ id, read, path }: Notice): void {
    if (!read && !markRead.disabled) markRead.send([id]);
    onClose();
    go.path(path);
  }

  const markAll = unreadIds.length > 0 && (
    <Button
      label="Mark all read"
      icon="done-all"
      variant="tinted"
      busy={markRead.busy}
      disabled={markRead.disabled}
      onPress={() => markRead.send(unreadIds)}
    />
  );
  return (
    <Dialog title="Notifications" onClose={onClose} footer={markAll}>
      <Loaded read={notices}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="notifications-none"
              title="Nothing yet"
              message="You will hear here when your results are published."
            />
          ) : (
            <List>
              {items.map((notice) => (
                <ListRow
                  key={notice.id}
                  icon="notifications"
                  tone={notice.read ? 'neutral' : 'success'}
                  title={notice.title}
                  subtitle={notice.body}
                  onPress={() => open(notice)}
                >
                  <Row gap="sm">
                    {!notice.read && <Pill label="New" tone="success" />}
                    <Text variant="caption" colour="muted">
                      {formatDistanceToNowStrict(notice.createdAt)} ago
                    </Text>
                  </Row>
                </ListRow>
              ))}
            </List>
          )
        }
      </Loaded>
    </Dialog>
  );
}
