import type { Point } from "@lhf/domain/distance";
import type { Listing } from "@lhf/domain/matching";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "@/hooks/useTextScale";
import { tick } from "@/lib/haptics";
import type { Size } from "./camera";
import { MapButtons } from "./MapButtons";
import { MapCanvas } from "./MapCanvas";
import { markerOf } from "./markers";
import { PinPreview } from "./PinPreview";
import { useMapView } from "./useMapView";

export type MapContent = {
  /** At least one. */
  listings: Listing[];
  origin: Point | null;
  limitKm: number | null;
  /** Changes when the user changes the search; a position fix or a refresh leaves it alone. */
  searchKey: string;
  renderPreview: (listing: Listing) => ReactNode;
};

type Props = MapContent & { size: Size };

const USUAL_PREVIEW_HEIGHT = 215;

export function SizedMap({ listings, origin, limitKm, searchKey, renderPreview, size }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const view = useMapView({
    listings,
    origin,
    limitKm,
    searchKey,
    size,
    previewHeight: USUAL_PREVIEW_HEIGHT * useTextScale() + insets.bottom,
  });
  const { pins, rooms, page } = view;
  const shown = rooms[page];
  const chosenVenueId = shown?.venue.id;
  const markers = useMemo(
    () => pins.map((pin) => markerOf(t, pin, chosenVenueId)),
    [t, pins, chosenVenueId],
  );

  return (
    <>
      <MapButtons zoom={view.aim.camera.zoom} onRecentre={view.recentre} onZoom={view.zoomBy} />
      <MapCanvas
        size={size}
        aim={view.aim}
        markers={markers}
        origin={origin}
        limitKm={limitKm}
        onMove={view.moved}
        onBackgroundPress={view.close}
        onMarkerPress={(marker) => {
          tick();
          view.press(marker);
        }}
      />
      {shown && (
        <PinPreview
          venueName={shown.venue.name}
          page={page}
          pages={rooms.length}
          onTurn={view.turn}
          onClose={view.close}
        >
          {renderPreview(shown)}
        </PinPreview>
      )}
    </>
  );
}
