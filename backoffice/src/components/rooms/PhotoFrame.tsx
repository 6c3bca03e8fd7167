import { ImageOff } from "lucide-react";
import Image from "next/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";

type PhotoFrameProps = { src?: string; alt: string; className: string };

/** A photo that fills its box, or a placeholder when there is none or its file is missing. */
export function PhotoFrame({ src, alt, className }: PhotoFrameProps) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState<string>();
  return (
    <span className={`relative place-items-center overflow-hidden bg-tint text-muted ${className}`}>
      {src && src !== failed ? (
        <Image src={src} alt={alt} fill onError={() => setFailed(src)} className="object-cover" />
      ) : (
        <ImageOff size={16} role="img" aria-label={t("photos.none")} />
      )}
    </span>
  );
}
