import { defineTexts } from '../../i18n/i18n.ts';

export const useHoursTexts = defineTexts('openingHours', {
  en: {
    hours: 'Opening hours',
    allDay: '24 hours',
    closed: 'Closed',
    'day.0': 'Sunday',
    'day.1': 'Monday',
    'day.2': 'Tuesday',
    'day.3': 'Wednesday',
    'day.4': 'Thursday',
    'day.5': 'Friday',
    'day.6': 'Saturday',
  },
  es: {
    hours: 'Horario',
    allDay: '24 horas',
    closed: 'Cerrado',
    'day.0': 'Domingo',
    'day.1': 'Lunes',
    'day.2': 'Martes',
    'day.3': 'Miércoles',
    'day.4': 'Jueves',
    'day.5': 'Viernes',
    'day.6': 'Sábado',
  },
});
