const words = (list: string): string[] => list.split(/\s+/);

/**
 * What shops' pages and people's lists call a brand, a size and a colour. A label of several words
 * is written as one. Fold both sides before comparing.
 */
export const DETAIL_WORDS: Record<'brand' | 'size' | 'color', readonly string[]> = {
  brand: words(`brand brandname make maker manufacturer marke hersteller marque fabricant marca
    fabricante produttore merk fabrikant marka producent producător gyártó značka výrobce výrobca
    proizvođač üretici varumärke tillverkare mærke merke produsent tuotemerkki valmistaja kaubamärk
    tootja merek thươnghiệu бренд производитель виробник марка торговаямарка торговамарка
    κατασκευαστής מותג יצרן ブランド ブランド名 メーカー メーカー名 品牌 브랜드 제조사`),
  size: words(`size shoesize größe groesse taille pointure talla taglia tamanho maat rozmiar
    velikost storlek størrelse koko beden размер розмір サイズ 尺码 尺碼`),
  color: words(`color colour colorway farbe couleur coloris colore cor kleur kolor barva farba färg
    farve farge väri renk цвет колір カラー 色 颜色 顏色`),
};
