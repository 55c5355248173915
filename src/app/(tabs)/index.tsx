export { DashboardOverview as default } from '@/components/dashboard/dashboard-overview';
