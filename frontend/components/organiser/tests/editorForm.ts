import type { NewTest } from '@equestrian/core/api/tests';
import type { TestValues } from '@equestrian/core/tests/testForm';
import type { WriteForm } from '../../../hooks/useWriteForm';

/** Without `submit`, so that Enter in one of a hundred fields does not save half a test. */
export type EditorForm = Pick<WriteForm<TestValues, NewTest>, 'control' | 'setValue'>;
