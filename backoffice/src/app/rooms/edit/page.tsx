"use client";

export { RoomScreen as default } from "@/components/rooms/RoomScreen";
