import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  applyChange,
  listSourceProducts,
  readSalesFile,
  SALES_SOURCES,
  type MatchChoice,
  type SalesFile,
  type SalesImportInput,
  type TableChange,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useTables } from '@/hooks/use-tables';
import { DOWNLOAD_INSTRUCTIONS, IMPORT_SOURCE_LABELS } from '@/messages/import-messages';

import { SaveBar } from '../forms';
import { Banner, ItemGroup, ListItem, ScrollScreen, Section } from '../ui';
import { ProductMatchList } from './product-match-list';
import { ProgressFooter } from './progress-footer';
import { SalesImportPreview } from './sales-import-preview';
import { useImportReader } from './use-import-reader';

export function SalesImportScreen() {
  const {
    result: file,
    progress,
    errorMessage,
    readFile,
    cancelReading,
  } = useImportReader(readSalesFile);
  if (file) return <SalesFileReview file={file} />;
  return (
    <ScrollScreen
      title="Import sales"
      footer={
        progress === undefined ? (
          <SaveBar saveLabel="Choose a file" error={errorMessage} onPress={readFile} />
        ) : (
          <ProgressFooter label="Reading" ratio={progress} onCancel={cancelReading} />
        )
      }
    >
      <Banner
        accent="primary"
        message="The file is read on this phone, and nothing about your buyers is kept. You see a preview before anything changes."
      />
      <Section title="Where to download it">
        <ItemGroup>
          {SALES_SOURCES.map((source) => (
            <ListItem
              key={source}
              title={IMPORT_SOURCE_LABELS[source]}
              caption={DOWNLOAD_INSTRUCTIONS[source]}
            />
          ))}
        </ItemGroup>
      </Section>
    </ScrollScreen>
  );
}

function SalesFileReview({ file }: { file: SalesFile }) {
  const tables = useTables();
  const runCommand = useCommand();
  const [choices, setChoices] = useState<ReadonlyMap<string, MatchChoice>>(new Map());
  const listedProducts = useMemo(() => listSourceProducts(tables, file), [tables, file]);
  const products = useMemo(
    () =>
      listedProducts.map((product) =>
        choices.has(product.productKey)
          ? { ...product, match: choices.get(product.productKey), isConfirmed: true }
          : product,
      ),
    [listedProducts, choices],
  );
  const [isMatching, setIsMatching] = useState(() =>
    products.some(({ isConfirmed }) => !isConfirmed),
  );
  const [options, setOptions] = useState<Omit<SalesImportInput, 'file' | 'products'>>({});
  const input = useMemo(() => ({ ...options, file, products }), [options, file, products]);
  const { markSaved } = useDiscardGuard(choices.size > 0);

  function commitImport(change: TableChange) {
    runCommand(applyChange, change, {
      message: 'File imported',
      closesScreen: true,
      onSuccess() {
        markSaved();
        router.replace(`/imports/${change.next.imports.at(-1)?.id}`);
      },
    });
  }

  return isMatching ? (
    <ProductMatchList
      products={products}
      onChange={(productKeys, match) =>
        setChoices(new Map([...choices, ...productKeys.map((key) => [key, match] as const)]))
      }
      onContinue={() => setIsMatching(false)}
    />
  ) : (
    <SalesImportPreview
      input={input}
      onChange={(changed) => setOptions({ ...options, ...changed })}
      onEditMatches={() => setIsMatching(true)}
      onConfirm={commitImport}
    />
  );
}
