import type { MediaStore } from '../media/store';
import type { InspectionReportData } from '../models/handovers/inspection';
import type { TransportNoteData, TripNoteData } from '../models/handovers/transport-handovers';
import { inspectionReport } from './inspection';
import { fillPhotoPlaces } from './photo-grid';
import type { Report } from './report';
import { transportNote } from './transport-note';
import { tripNote } from './trip-note';

export interface DocumentData {
  inspection: InspectionReportData;
  transport: TransportNoteData;
  trip: TripNoteData;
}
export type DocumentKind = keyof DocumentData;

const LAYOUTS: { [Kind in DocumentKind]: (data: DocumentData[Kind]) => Report } = {
  inspection: inspectionReport,
  transport: transportNote,
  trip: tripNote,
};

export async function printDocument<Kind extends DocumentKind>(
  kind: Kind,
  data: DocumentData[Kind],
  readPhoto: MediaStore['read'],
): Promise<Buffer> {
  const report = LAYOUTS[kind](data);
  await fillPhotoPlaces(report, readPhoto);
  return report.finish();
}
