import { JudgeHomeScreen } from '../../screens/judge/JudgeHomeScreen';
import { MarksCodesScreen } from '../../screens/judge/MarksCodesScreen';
import { RunningOrderScreen } from '../../screens/judge/RunningOrderScreen';
import { SheetScreen } from '../../screens/judge/SheetScreen';
import type { Routes } from './types';

export interface JudgeParams {
  JudgeHome: undefined;
  RunningOrder: { eventId: string; classId?: string };
  MarksCodes: { folderId: string; classId?: string };
  Sheet: { folderId: string; sheetId: string };
}

export const judgeRoutes: Routes<JudgeParams> = {
  JudgeHome: {
    path: 'judge',
    title: 'Judging',
    component: JudgeHomeScreen,
    tab: { label: 'Judging', icon: 'rate-review' },
  },
  RunningOrder: { path: 'judge/:eventId', title: 'Running order', component: RunningOrderScreen, under: 'JudgeHome' },
  MarksCodes: { path: 'marks/:folderId', title: 'Marks for the desk', component: MarksCodesScreen, under: 'JudgeHome' },
  Sheet: {
    path: 'sheet/:folderId/:sheetId',
    title: 'Judge sheet',
    component: SheetScreen,
    under: 'JudgeHome',
    fullScreen: true,
  },
};
