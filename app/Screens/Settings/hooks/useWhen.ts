import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { wallTimeOf } from '@Planning/days';

/** Gives the day and time of an instant, as the wall clock showed them. */
export function useWhen(): (instant: string) => { day: string; time: string } {
  const formats = useFormats();
  const today = useToday();
  return (instant) => {
    const { day, minute } = wallTimeOf(new Date(instant));
    return { day: formats.day(day, 'long', today), time: formats.time(minute) };
  };
}
