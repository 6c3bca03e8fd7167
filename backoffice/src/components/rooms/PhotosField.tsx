import { CATALOGUE_LIMITS } from "@lhf/domain/catalogueRules";
import { photoUrl } from "@lhf/domain/photos";
import { useMutation } from "@tanstack/react-query";
import { ArrowLeft, ArrowRight, Trash2 } from "lucide-react";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { uploadPhoto } from "@/api/records";
import { FieldProblem } from "@/components/forms/FieldProblem";
import { useUnsavedChanges } from "@/components/shell/LeaveGuardProvider";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { DropZone } from "@/components/ui/DropZone";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { useMessages } from "@/hooks/useMessages";
import type { RoomValues } from "@/lib/recordKinds";
import { PhotoFrame } from "./PhotoFrame";

export const UPLOADS = { mutationKey: ["photos"] };

export function PhotosField() {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  const { getValues } = useFormContext<RoomValues>();
  const { field, fieldState } = useController<RoomValues, "photoIds">({ name: "photoIds" });
  const [refused, setRefused] = useState<{ name: string; error: Error }[]>([]);
  const upload = useMutation({
    ...UPLOADS,
    // One at a time, so photos keep the order in which they were given.
    scope: { id: "photos" },
    mutationFn: uploadPhoto,
    onSuccess: ({ id }) => field.onChange([...new Set([...getValues("photoIds"), id])]),
    onError: (error, { name }) => setRefused((earlier) => [...earlier, { name, error }]),
  });
  useUnsavedChanges(upload.isPending);

  const photoIds = field.value;
  const without = (id: string) => photoIds.filter((other) => other !== id);
  const moveTo = (id: string, position: number) =>
    field.onChange(without(id).toSpliced(position, 0, id));

  return (
    <Card
      title={t("fields.photoIds")}
      hint={t("photos.hint", { limit: CATALOGUE_LIMITS.photosPerRoom })}
    >
      <ul className="grid grid-cols-[repeat(auto-fill,minmax(9rem,1fr))] gap-3 empty:hidden">
        {photoIds.map((id, position) => {
          const photo = { number: position + 1 };
          return (
            <li key={id} className="relative rounded-xl border">
              <PhotoFrame
                src={photoUrl(id, "thumb")}
                alt={t("photos.numbered", photo)}
                className="grid aspect-[4/3] rounded-t-xl"
              />
              {position === 0 && (
                <span className="absolute left-2 top-2">
                  <Badge tone="neutral">{t("photos.cover")}</Badge>
                </span>
              )}
              <div className="flex justify-between">
                <IconButton
                  icon={ArrowLeft}
                  label={t("photos.earlier", photo)}
                  disabled={position === 0}
                  onClick={() => moveTo(id, position - 1)}
                />
                <IconButton
                  icon={ArrowRight}
                  label={t("photos.later", photo)}
                  disabled={position === photoIds.length - 1}
                  onClick={() => moveTo(id, position + 1)}
                />
                <IconButton
                  icon={Trash2}
                  label={t("photos.remove", photo)}
                  onClick={() => field.onChange(without(id))}
                />
              </div>
            </li>
          );
        })}
      </ul>
      <FieldProblem code={fieldState.error?.type} />
      <DropZone
        label={t("photos.drop")}
        hint={t("photos.formats")}
        accept="image/jpeg,image/png,image/webp,image/avif"
        onFiles={(files) => {
          setRefused([]);
          files.forEach((file) => upload.mutate(file));
        }}
      />
      {upload.isPending && <Notice tone="neutral">{t("photos.uploading")}</Notice>}
      {refused.map(({ name, error }, position) => (
        <Notice key={position} tone="danger">
          {name}: {errorText(error)}
        </Notice>
      ))}
    </Card>
  );
}
