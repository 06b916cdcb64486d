import { AREA_LABELS, type Area } from '@yardline/domain/findings';

export const areaNames = (areas: readonly Area[]): string =>
  areas.map((area) => AREA_LABELS[area].toLowerCase()).join(', ');
