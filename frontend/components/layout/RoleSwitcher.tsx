import type { ReactNode } from 'react';
import { useRole } from '../../hooks/useRole';
import { useAccount } from '../../hooks/useSession';
import { useGo } from '../../navigation/useGo';
import type { AppRole } from '../../store/preferences';
import type { Option } from '../primitives/Choices';
import { Segments } from '../primitives/Segments';

const ROLES: Option<AppRole>[] = [
  { value: 'rider', label: 'Rider', icon: 'emoji-events' },
  { value: 'judge', label: 'Judge', icon: 'rate-review' },
  { value: 'organiser', label: 'Organiser', icon: 'event-note' },
];
const WORDS_ONLY = ROLES.map(({ value, label }) => ({ value, label }));

/** Every account is offered every role: that is how a newcomer comes to start a club. A tablet only judges. */
export function RoleSwitcher({ compact }: { compact?: boolean }): ReactNode {
  const go = useGo();
  const role = useRole();
  return (
    useAccount() && <Segments label="Role" options={compact ? WORDS_ONLY : ROLES} value={role} onChange={go.home} />
  );
}
