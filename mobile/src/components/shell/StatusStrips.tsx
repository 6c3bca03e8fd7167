import { QueueStrip } from "@/components/member/QueueStrip";
import { OfflineStrip } from "./OfflineStrip";

/** What every screen says under its header. */
export function StatusStrips() {
  return (
    <>
      <OfflineStrip />
      <QueueStrip />
    </>
  );
}
