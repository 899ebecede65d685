import {
  ChartColumn,
  FileCheck,
  History,
  IdCard,
  LayoutDashboard,
  ListOrdered,
  Shield,
  UserCog,
  Users,
} from 'lucide-react';

export const NAVIGATION_ENTRIES = [
  { path: '/', label: 'Overview', icon: LayoutDashboard },
  { path: '/guards', label: 'Guards', icon: Users },
  { path: '/licenses', label: 'Licenses', icon: IdCard },
  { path: '/courses', label: 'Courses', icon: ListOrdered },
  { path: '/records', label: 'Records', icon: FileCheck },
  { path: '/reports', label: 'Reports', icon: ChartColumn },
  { path: '/team', label: 'Team', icon: UserCog },
  { path: '/privacy', label: 'Privacy', icon: Shield },
  { path: '/audit-log', label: 'Audit log', icon: History },
];
