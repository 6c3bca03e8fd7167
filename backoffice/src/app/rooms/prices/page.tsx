"use client";

export { PricesScreen as default } from "@/components/prices/PricesScreen";
