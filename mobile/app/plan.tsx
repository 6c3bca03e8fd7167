export { PlanScreen as default } from "@/components/agenda/PlanScreen";
