import { useQuery } from "@tanstack/react-query";
import { useSearchParams } from "next/navigation";
import { roomCalls } from "@/api/records";
import { RoomHeader } from "@/components/rooms/RoomHeader";
import { QueryView } from "@/components/ui/QueryView";
import { DayPricesForm } from "./DayPricesForm";
import { PriceFillForm } from "./PriceFillForm";

export function PricesScreen() {
  const id = useSearchParams().get("id") ?? "-";
  return (
    <QueryView key={id} query={useQuery(roomCalls.query(id))}>
      {(room) => (
        <>
          <RoomHeader room={room} current="prices" />
          <PriceFillForm room={room} />
          <DayPricesForm room={room} />
        </>
      )}
    </QueryView>
  );
}
