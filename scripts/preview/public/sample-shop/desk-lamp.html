<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Heron Desk Lamp | Fern &amp; Flint</title>
    <meta property="og:type" content="product" />
    <meta property="og:site_name" content="Fern &amp; Flint" />
    <meta property="og:title" content="Heron Desk Lamp" />
    <meta property="og:image" content="desk-lamp.png" />
    <meta property="product:price:amount" content="89.00" />
    <meta property="product:price:currency" content="EUR" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "ProductGroup",
        "name": "Heron Desk Lamp",
        "brand": { "@type": "Brand", "name": "Studio Reed" },
        "hasVariant": [
          {
            "@type": "Product",
            "name": "Heron Desk Lamp",
            "size": "48 cm",
            "color": "Brick red",
            "offers": { "@type": "Offer", "price": "89.00", "priceCurrency": "EUR" }
          },
          {
            "@type": "Product",
            "name": "Heron Desk Lamp",
            "size": "60 cm",
            "color": "Brick red",
            "offers": { "@type": "Offer", "price": "109.00", "priceCurrency": "EUR" }
          },
          {
            "@type": "Product",
            "name": "Heron Desk Lamp",
            "size": "75 cm",
            "color": "Brick red",
            "offers": { "@type": "Offer", "price": "139.00", "priceCurrency": "EUR" }
          }
        ]
      }
    </script>
    <style>
      body {
        max-width: 60rem;
        margin: 0 auto;
        padding: 0 1.5rem;
        background: #f7f4ee;
        color: #22302a;
        font:
          1rem/1.6 system-ui,
          sans-serif;
      }
      header {
        padding: 1.5rem 0;
        border-bottom: 1px solid #d8d2c4;
        font:
          1.5rem Georgia,
          serif;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(17rem, 1fr));
        gap: 1rem 3rem;
        align-items: center;
        padding: 2rem 0;
      }
      img {
        width: 100%;
        height: auto;
        border-radius: 4px;
      }
      h1 {
        margin: 0;
        font:
          2.25rem/1.2 Georgia,
          serif;
      }
      .maker {
        margin: 0 0 0.5rem;
        font-size: 0.8rem;
        letter-spacing: 0.12em;
        text-transform: uppercase;
      }
      .price {
        font-size: 1.5rem;
      }
      footer {
        padding: 1.5rem 0;
        border-top: 1px solid #d8d2c4;
        font-size: 0.9rem;
      }
    </style>
  </head>
  <body>
    <header>Fern &amp; Flint</header>
    <main>
      <img src="desk-lamp.png" width="900" height="900" alt="A red desk lamp beside two books" />
      <section>
        <p class="maker">Studio Reed</p>
        <h1>Heron Desk Lamp</h1>
        <p class="price">€89.00</p>
        <p>
          A spun steel shade on a jointed brass arm. It leans in close for reading and folds back
          when the work is done.
        </p>
        <ul>
          <li>Brick red enamel</li>
          <li>48, 60 or 75 cm high, on a weighted foot</li>
          <li>Warm LED bulb included</li>
        </ul>
      </section>
    </main>
    <footer>This shop is made up. Copy this page's address and paste it into Add wish.</footer>
  </body>
</html>
