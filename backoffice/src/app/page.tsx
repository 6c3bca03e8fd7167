"use client";

export { RoomListScreen as default } from "@/components/rooms/RoomListScreen";
