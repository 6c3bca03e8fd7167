export { RoomScreen as default } from "@/components/room/RoomScreen";
