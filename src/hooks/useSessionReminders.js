import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { startReminderScheduler } from '../store/reminderScheduler';
import { useAdapters } from './useAdapters';

export function useSessionReminders() {
  const store = useStore();
  const adapters = useAdapters();
  const linkTo = useLinkTo();
  useEffect(() => startReminderScheduler(store, adapters), [store, adapters]);
  useEffect(() => adapters.notifications.addOpenListener(linkTo), [adapters, linkTo]);
}
