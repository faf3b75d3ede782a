.icon::before {
  font: normal 1em/1 MaterialDesignIcons;
}

.icon {
  display: inline-flex;
}

.icon-home-variant::before {
  content: '\f02de';
}

.icon-weather-partly-cloudy::before {
  content: '\f0595';
}

.icon-ceiling-light::before {
  content: '\f0769';
}

.icon-floor-lamp::before {
  content: '\f08dd';
}

.icon-lock::before {
  content: '\f033e';
}

.icon-blinds-horizontal::before {
  content: '\f1a2b';
}

.icon-garage-variant::before {
  content: '\f12d3';
}

.icon-washing-machine::before {
  content: '\f072a';
}

.icon-minus::before {
  content: '\f0374';
}

.icon-plus::before {
  content: '\f0415';
}

.icon-cart-outline::before {
  content: '\f0111';
}

.icon-silverware-fork-knife::before {
  content: '\f0a70';
}

.icon-arrow-left::before {
  content: '\f004d';
}

.icon-logout::before {
  content: '\f0343';
}

.icon-music::before {
  content: '\f075a';
}
