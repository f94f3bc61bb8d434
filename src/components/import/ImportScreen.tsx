import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { FILE_ERROR_MESSAGES } from "@/domain/import/messages";
import { WordFileError } from "@/domain/import/types";
import { useServices } from "@/hooks/useServices";
import { logUnexpectedError } from "@/services/backgroundTask";
import type { ImportPreview } from "@/services/wordFileService";

import { ImportIntro } from "./ImportIntro";
import { PreviewScreen } from "./PreviewScreen";

export function ImportScreen(): ReactElement {
  const { wordFiles } = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [previewKey, setPreviewKey] = useState(0);

  function showPreview(newPreview: ImportPreview | null): void {
    if (!newPreview) return;
    setPreview(newPreview);
    setPreviewKey((key) => key + 1);
  }

  const chooseFile = useMutation({
    async mutationFn() {
      try {
        return await wordFiles.chooseFile();
      } catch (error) {
        if (error instanceof WordFileError) return error;
        logUnexpectedError(error);
        return new WordFileError("unreadable");
      }
    },
    onSuccess: (result) =>
      result instanceof WordFileError ? setPreview(null) : showPreview(result),
  });
  const changeColumn = useMutation({
    mutationFn: ({ fileName, file, columnIndex }: ImportPreview) =>
      wordFiles.buildPreview(fileName, file, columnIndex),
    onSuccess: showPreview,
  });
  const openPicker = (): void => chooseFile.mutate();

  if (preview) {
    return (
      <PreviewScreen
        key={previewKey}
        preview={preview}
        isChoosingFile={chooseFile.isPending}
        onChooseFile={openPicker}
        onChangeColumn={(columnIndex) => changeColumn.mutate({ ...preview, columnIndex })}
      />
    );
  }

  const error =
    chooseFile.data instanceof WordFileError && FILE_ERROR_MESSAGES[chooseFile.data.code];
  return (
    <Screen
      header={<StackHeader title="Import" isModal />}
      footer={
        <Button
          label={error ? "Choose another file" : "Choose a file"}
          icon="folder-open-outline"
          isBusy={chooseFile.isPending}
          onPress={openPicker}
        />
      }
    >
      {error ? (
        <EmptyState icon="file-alert-outline" title={error.title} message={error.advice} />
      ) : (
        <ImportIntro />
      )}
    </Screen>
  );
}
