export { CalendarExportScreen as default } from '@/components/settings/calendar/calendar-export-screen';
