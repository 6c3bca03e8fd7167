export { RateSheet as default } from "@/components/rating/RateSheet";
