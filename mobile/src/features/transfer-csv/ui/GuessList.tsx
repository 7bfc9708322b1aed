import { type ReactNode, useState } from "react";

import { t } from "@/shared/i18n";
import { ListRow, RadioRow, RowGroup, SectionLabel, Sheet } from "@/shared/ui";

import type { CsvAnswers } from "../model/CsvImportError";
import type { Guess } from "../model/listGuesses";

export function GuessList({
  guesses,
  onCorrect,
}: {
  guesses: Guess[];
  onCorrect: (answers: CsvAnswers) => void;
}): ReactNode {
  const [openGuess, setOpenGuess] = useState<Guess | null>(null);

  function selectAnswers(answers: CsvAnswers): void {
    setOpenGuess(null);
    onCorrect(answers);
  }

  return (
    <>
      <SectionLabel icon="options-outline" label={t("csv.preview.guessesTitle")} />
      <RowGroup>
        {guesses.map(guess => (
          <ListRow
            key={guess.answerKey}
            title={t(`csv.guesses.${guess.answerKey}`)}
            value={guess.selectedChoice.label}
            detail={guess.selectedChoice.detail}
            onPress={() => setOpenGuess(guess)}
          />
        ))}
      </RowGroup>
      {openGuess && (
        <Sheet title={t(`csv.guesses.${openGuess.answerKey}`)} onClose={() => setOpenGuess(null)}>
          <RowGroup>
            {openGuess.choices.map((choice, index) => (
              <RadioRow
                key={index}
                title={choice.label}
                detail={choice.detail}
                isSelected={choice === openGuess.selectedChoice}
                onPress={() => selectAnswers(choice.answers)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
