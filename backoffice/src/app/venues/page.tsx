"use client";

export { VenueListScreen as default } from "@/components/venues/VenueListScreen";
