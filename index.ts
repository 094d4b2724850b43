// Android can start the app with no screen, and so no route, to report on a reminder.
import '@/services/reminders/notifications';
import 'expo-router/entry';
