import { ITEM_KINDS } from '@droplight/core/authoring/drafts';
import { createBrowserRouter, Navigate } from 'react-router';
import { ITEM_SECTIONS } from './itemSections';
import { EditorShell } from './layout/EditorShell';
import { ActivityPage } from './pages/ActivityPage';
import { CalendarPage } from './pages/calendar/CalendarPage';
import { CrashPage, NotFoundPage } from './pages/errorPages';
import { ImportPage } from './pages/import/ImportPage';
import { EditItemPage, NewItemPage } from './pages/itemEditor/itemPages';
import { ItemListPage } from './pages/itemList/ItemListPage';
import { PlanningPage } from './pages/planning/PlanningPage';
import { ReportsPage } from './pages/reports/ReportsPage';

const itemRoutes = ITEM_KINDS.map((kind) => ({
  path: ITEM_SECTIONS[kind].path,
  children: [
    { index: true, element: <ItemListPage key={kind} kind={kind} /> },
    { path: 'new', element: <NewItemPage key={kind} kind={kind} /> },
    { path: ':key/edit', element: <EditItemPage key={kind} kind={kind} /> },
  ],
}));

export const router = createBrowserRouter(
  [
    {
      Component: EditorShell,
      errorElement: <CrashPage />,
      children: [
        { index: true, element: <Navigate to={ITEM_SECTIONS.question.path} replace /> },
        ...itemRoutes,
        { path: '/reports', Component: ReportsPage },
        { path: '/import', Component: ImportPage },
        { path: '/planning', Component: PlanningPage },
        { path: '/calendar', Component: CalendarPage },
        { path: '/activity', Component: ActivityPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: '/admin' },
);
