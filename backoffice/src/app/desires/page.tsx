"use client";

export { DesiresScreen as default } from "@/components/desires/DesiresScreen";
