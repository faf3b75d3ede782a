<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tomato and basil orzo</title>
    <link rel="stylesheet" href="base.css" />
    <script type="module" src="recipe.js"></script>
  </head>
  <body>
    <main class="single">
      <a class="chip" id="dashboard-link"
        ><i class="icon icon-arrow-left" aria-hidden="true"></i>Dashboard</a
      >
      <article class="card">
        <i class="badge icon icon-silverware-fork-knife" aria-hidden="true"></i>
        <h1>Tomato and basil orzo</h1>
        <p class="muted">25 minutes · serves 4</p>
        <ol>
          <li>Soften the garlic and the tomatoes in olive oil.</li>
          <li>Add the orzo and the stock, and simmer for 12 minutes.</li>
          <li>Stir in the basil and season to taste.</li>
        </ol>
      </article>
    </main>
  </body>
</html>
