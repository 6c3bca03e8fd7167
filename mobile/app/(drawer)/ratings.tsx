export { RatingsScreen as default } from "@/components/rating/RatingsScreen";
