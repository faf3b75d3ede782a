<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shopping list</title>
    <link rel="stylesheet" href="base.css" />
    <script type="module" src="shopping.js"></script>
  </head>
  <body>
    <main class="single">
      <a class="chip" href="./"
        ><i class="icon icon-arrow-left" aria-hidden="true"></i>Dashboard</a
      >
      <form class="card">
        <h1>Shopping list</h1>
        <ul>
          <li>Cherry tomatoes</li>
          <li>Fresh basil</li>
          <li>Oat milk</li>
        </ul>
        <label>New item <input name="itemName" required /></label>
        <button>Add</button>
      </form>
    </main>
  </body>
</html>
