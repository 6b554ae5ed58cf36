export { getLiturgicalDays } from './getLiturgicalDays';
