<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Maple House</title>
    <link rel="stylesheet" href="base.css" />
    <link rel="stylesheet" href="dashboard.css" />
    <script type="module" src="dashboard.js"></script>
  </head>
  <body>
    <main id="sign-in" class="single" hidden>
      <form class="card">
        <i class="badge icon icon-home-variant" aria-hidden="true"></i>
        <h1>Maple House</h1>
        <p class="muted">This is a sample dashboard. Sign in with any name.</p>
        <label>Name <input name="userName" value="Alex" required /></label>
        <button>Sign in</button>
      </form>
    </main>

    <main id="dashboard" hidden>
      <menu-button></menu-button>
      <nav class="card" hidden>
        <strong>Maple House</strong>
        <button id="sign-out" class="chip">
          <i class="icon icon-logout" aria-hidden="true"></i>Sign out
        </button>
      </nav>
      <header>
        <div>
          <h1 id="greeting"></h1>
          <p class="muted">Maple House · 2 people home · all windows closed</p>
        </div>
        <span class="chip"
          ><i class="icon icon-weather-partly-cloudy" aria-hidden="true"></i>14°
          outside</span
        >
        <a class="chip" href="shopping.html"
          ><i class="icon icon-cart-outline" aria-hidden="true"></i>Shopping
          list</a
        >
        <a class="chip" id="recipe-link"
          ><i class="icon icon-silverware-fork-knife" aria-hidden="true"></i
          >Tonight’s recipe</a
        >
      </header>
      <div class="grid">
        <section class="card tall">
          <div class="card-heading">
            <h2>Living room</h2>
            <small>Heating</small>
          </div>
          <svg class="dial" viewBox="0 0 200 175">
            <path d="M43 157a80 80 0 1 1 114 0" stroke="var(--inset)" />
            <path
              id="dial-arc"
              d="M43 157a80 80 0 1 1 114 0"
              stroke="var(--orange)"
              pathLength="1"
            />
            <text
              id="target-temperature"
              x="104"
              y="108"
              font-size="42"
              font-weight="600"
            ></text>
            <text x="100" y="132" font-size="14" opacity="0.7">Now 20.8°</text>
          </svg>
          <div class="stepper">
            <button
              class="badge icon icon-minus"
              aria-label="Cooler"
              data-step="-0.5"
            ></button>
            <button
              class="badge icon icon-plus"
              aria-label="Warmer"
              data-step="0.5"
            ></button>
          </div>
        </section>
        <button class="card tile" aria-pressed="true">
          <i class="badge icon icon-ceiling-light" aria-hidden="true"></i
          ><small>Kitchen light</small><strong class="when-on">On · 60%</strong
          ><strong class="when-off">Off</strong>
        </button>
        <button class="card tile" aria-pressed="false">
          <i class="badge icon icon-floor-lamp" aria-hidden="true"></i
          ><small>Reading lamp</small><strong class="when-on">On · 35%</strong
          ><strong class="when-off">Off</strong>
        </button>
        <section class="card tall">
          <div class="card-heading">
            <h2>Today</h2>
            <small>4 events</small>
          </div>
          <ul class="agenda">
            <li>School run<small>08:10 · Sam</small></li>
            <li>Grocery delivery<small>12:00 – 13:00</small></li>
            <li>Piano lesson<small>16:30 · Mia</small></li>
            <li>Dinner with the Novaks<small>19:00 · At home</small></li>
          </ul>
        </section>
        <button class="card tile" aria-pressed="false">
          <i class="badge icon icon-lock" aria-hidden="true"></i
          ><small>Front door</small><strong class="when-on">Unlocked</strong
          ><strong class="when-off">Locked</strong>
        </button>
        <button class="card tile" aria-pressed="true">
          <i class="badge icon icon-blinds-horizontal" aria-hidden="true"></i
          ><small>Blinds</small><strong class="when-on">Open</strong
          ><strong class="when-off">Closed</strong>
        </button>
        <section class="card tall wide">
          <div class="card-heading">
            <h2>Solar today · 12.4 kWh</h2>
            <small>Used 8.1 kWh</small>
          </div>
          <svg
            class="chart"
            viewBox="0 0 480 160"
            preserveAspectRatio="none"
            fill="none"
          >
            <path
              d="M0 10h480M0 60h480M0 110h480M0 159h480"
              stroke="var(--inset)"
            />
            <path
              d="M100 159C150 155 165 70 205 42S245 14 265 22 300 62 320 80 360 155 400 159"
              fill="var(--amber)"
              fill-opacity="0.2"
              stroke="var(--amber)"
              stroke-width="3"
            />
            <path
              d="M0 142C50 146 90 148 115 132S140 88 160 98 190 132 230 126 290 112 320 116 355 60 385 68 430 130 480 138"
              stroke="var(--blue)"
              stroke-width="3"
            />
          </svg>
          <div class="card-heading muted">
            <span>00:00</span><span>06:00</span><span>12:00</span
            ><span>18:00</span><span>24:00</span>
          </div>
        </section>
        <button class="card tile" aria-pressed="false">
          <i class="badge icon icon-washing-machine" aria-hidden="true"></i
          ><small>Laundry</small><strong class="when-on">18 min left</strong
          ><strong class="when-off">Paused</strong>
        </button>
        <button class="card tile" aria-pressed="false">
          <i class="badge icon icon-garage-variant" aria-hidden="true"></i
          ><small>Garage</small><strong class="when-on">Open</strong
          ><strong class="when-off">Closed</strong>
        </button>
        <section class="card wide player">
          <i class="cover icon icon-music" aria-hidden="true"></i>
          <div>
            <small>Kitchen speaker</small><strong>Slow Sunday Piano</strong
            ><span class="progress"></span>
          </div>
        </section>
      </div>
    </main>
  </body>
</html>
