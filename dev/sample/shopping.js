document.querySelector('form').addEventListener('submit', event => {
  event.preventDefault();
  const item = document.createElement('li');
  item.textContent = event.target.elements.itemName.value;
  document.querySelector('ul').append(item);
  event.target.reset();
});
