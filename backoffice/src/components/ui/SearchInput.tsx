import { MAX_SEARCH_LENGTH } from "@lhf/domain/editorApi";
import { Search } from "lucide-react";

type SearchInputProps = { label: string; value: string; onChange: (text: string) => void };

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  return (
    <div className="relative min-w-0 flex-1 basis-64">
      <Search size={16} className="pointer-events-none absolute left-3 top-3.5 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="control text-ellipsis pl-9"
      />
    </div>
  );
}
