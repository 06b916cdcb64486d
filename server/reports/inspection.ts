import { photosBeforeOf } from '@yardline/domain/comparison';
import { describeDamage } from '@yardline/domain/findings';
import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { plateOrVin, makeAndModel } from '@yardline/domain/vehicle';
import { VIEW_LABELS, viewOfPhoto, type View } from '@yardline/domain/views';
import type { InspectionReportData } from '../models/handovers/inspection';
import { addedLater, drawHandover, listedPhotos } from './handover';
import { drawPhotoSection, type PhotoCell } from './photo-grid';
import { Report } from './report';

const captioned = (words: string, view: View | undefined): string =>
  view ? `${words} · ${VIEW_LABELS[view]}` : words;

/** For each new damage with a photo, the same place as it was last photographed and as it is now. */
function beforeAndAfter({ inspection, earlierPhotos }: InspectionReportData): PhotoCell[] {
  const { previous, as_signed, photos, earlier_views } = inspection;
  if (!previous && Object.keys(earlier_views).length === 0) return [];
  const shown = new Set<string>();
  return as_signed.new_damages.flatMap((damage): PhotoCell[] => {
    const earlierIds = [
      ...damage.earlier_photo_ids,
      ...photosBeforeOf(damage, { damages: previous?.damages ?? [], views: earlier_views }),
    ];
    const [before] = earlierIds.flatMap((id) => earlierPhotos.filter((photo) => photo.id === id));
    const now = photos.find(({ id }) => damage.photo_ids.includes(id));
    if (!now || shown.has(now.id)) return [];
    shown.add(now.id);
    return [
      before
        ? { ...before, caption: captioned('Before', viewOfPhoto(earlier_views, before.id)) }
        : 'No earlier photo of damage here',
      { ...now, caption: `Now · ${describeDamage(damage)}` },
    ];
  });
}

export function inspectionReport(data: InspectionReportData): Report {
  const { inspection, earlierPhotos, organisation, zone } = data;
  const { vehicle, photos, previous, as_signed } = inspection;
  const report = new Report({
    organisation,
    zone,
    title: `${HANDOVER_LABELS[inspection.kind]} inspection`,
    subtitle: [plateOrVin(vehicle), makeAndModel(vehicle)].filter(Boolean).join(' · '),
  });
  drawHandover(report, inspection, [
    ['Vehicle', makeAndModel(vehicle)],
    ['Plate', vehicle.plate],
    ['VIN', vehicle.vin],
    ['Place', inspection.location_name],
    ['Transport', inspection.transport_number],
    ['Inspector', inspection.inspector_name],
    ['Done', report.time(inspection.performed_at)],
    ['Received by server', report.time(inspection.created_at)],
  ]);

  const listed = listedPhotos(inspection, photos, 'Photo');
  const unlisted = photos.filter(({ id }) => !inspection.photo_ids.includes(id));
  drawPhotoSection(report, 'New damage, before and now', beforeAndAfter(data));
  drawPhotoSection(report, `Photos (${listed.length})`, listed);
  drawPhotoSection(report, 'Photos added later', addedLater(report, unlisted));
  if (previous && as_signed.new_damages.length + as_signed.newly_damaged.length > 0) {
    const earlier = earlierPhotos.filter(({ id }) => previous.photo_ids.includes(id));
    const cells = earlier.map((photo, index) => ({
      ...photo,
      caption: captioned(`Earlier photo ${index + 1}`, viewOfPhoto(inspection.earlier_views, photo.id)),
    }));
    drawPhotoSection(report, 'Photos of the previous inspection', cells);
  }
  return report;
}
