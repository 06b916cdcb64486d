import type { InspectionReportData } from '../models/handovers/inspection';
import type { TransportNoteData, TripNoteData } from '../models/handovers/transport-handovers';
import { inspectionReport } from './inspection';
import { fillPhotoPlaces, type ReadPicture } from './photo-grid';
import type { Report } from './report';
import { transportNote } from './transport-note';
import { tripNote } from './trip-note';

type Document =
  { inspection: InspectionReportData } | { transport: TransportNoteData } | { trip: TripNoteData };

function layOut(document: Document): Report {
  if ('inspection' in document) return inspectionReport(document.inspection);
  return 'trip' in document ? tripNote(document.trip) : transportNote(document.transport);
}

export async function printDocument(document: Document, readPicture: ReadPicture): Promise<Uint8Array> {
  const report = layOut(document);
  await fillPhotoPlaces(report, readPicture);
  return report.finish();
}
