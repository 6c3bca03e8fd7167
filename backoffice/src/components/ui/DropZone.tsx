import { Upload } from "lucide-react";
import { useDropzone } from "react-dropzone";

type DropZoneProps = {
  label: string;
  hint: string;
  /** Narrows the file picker. Dropped files all go on, so that the server names what is wrong. */
  accept: string;
  disabled?: boolean;
  onFiles: (files: File[]) => void;
};

export function DropZone({ label, hint, accept, disabled, onFiles }: DropZoneProps) {
  const { getRootProps, getInputProps, isDragActive } = useDropzone({
    disabled,
    onDropAccepted: onFiles,
  });
  return (
    <div>
      <input {...getInputProps({ accept, "aria-label": label })} hidden />
      <div
        {...getRootProps({ role: "button" })}
        className={`flex cursor-pointer flex-col items-center gap-1 rounded-xl border-2 border-dashed px-4 py-6 text-center transition hover:border-primary aria-disabled:opacity-50 ${isDragActive ? "border-primary bg-page" : ""}`}
      >
        <Upload size={22} className="text-primary" />
        <span className="font-semibold">{label}</span>
        <span className="text-xs text-muted">{hint}</span>
      </div>
    </div>
  );
}
