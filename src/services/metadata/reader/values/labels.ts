import type { Findings } from '../findings';
import { keyOf } from './words';

export type LabelledField = 'brands' | 'colors' | 'sizes';

const LONGEST_LABEL = 24;
const LABELS: Record<LabelledField, string> = {
  brands: `brand brandname manufacturer vendor designer marke hersteller marque fabricant marca
    fabricante produttore merk fabrikant marka producent producător gyártó značka výrobce výrobca
    proizvođač üretici varumärke tillverkare mærke merke produsent tuotemerkki valmistaja kaubamärk
    tootja merek thươnghiệu бренд производитель виробник марка торговаямарка торговамарка
    κατασκευαστής מותג יצרן ブランド ブランド名 メーカー メーカー名 品牌 브랜드 제조사`,
  colors: `color colour farbe couleur coloris colore cor kleur kolor barva farba färg farve farge
    väri renk цвет колір カラー 色 颜色 顏色`,
  sizes: `size shoesize größe groesse taille pointure talla taglia tamanho maat rozmiar velikost
    storlek størrelse koko beden размер розмір サイズ 尺码 尺碼`,
};
const FIELD_OF_LABEL = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) =>
    labels.split(/\s+/).map((label) => [keyOf(label), field as LabelledField])
  )
);

/** The field that a label such as "Marke:" or "Colour" stands for, in the shops' languages. */
export function fieldOfLabel(label: string): LabelledField | undefined {
  if (label.length > LONGEST_LABEL) return undefined;
  return FIELD_OF_LABEL.get(keyOf(label));
}

/** Findings from pairs of a label and its value. */
export function findingsOfRows(rows: [string, string][]): Pick<Findings, LabelledField> {
  const findings: Pick<Findings, LabelledField> = {};
  for (const [label, value] of rows) {
    const field = fieldOfLabel(label);
    if (field) (findings[field] ??= []).push(value);
  }
  return findings;
}
