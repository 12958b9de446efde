export default {
  errors: { not_enough_stock: 'Only {{available, grouped}} left.' },
  fieldErrors: {
    zero_quantity: 'Enter at least 1.',
    same_branch: 'Choose another branch.',
    total_cost_too_big: 'The total cost is too large. Check the quantity and the cost.',
  },
};
